import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../common/Avatar';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { formatParticipantName } from './visitFormat';

interface ParticipantRowProps {
  participant: { name: string } | null;
  photoUri?: string;
  details?: string;
  trailing?: ReactNode;
}

export function ParticipantRow({ participant, photoUri, details, trailing }: ParticipantRowProps) {
  return (
    <Row gap="md">
      <Avatar name={participant?.name ?? ''} photoUri={photoUri} />
      <View style={styles.texts}>
        <Text variant="item">{formatParticipantName(participant)}</Text>
        {details !== undefined && (
          <Text variant="caption" color="secondaryText">
            {details}
          </Text>
        )}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
