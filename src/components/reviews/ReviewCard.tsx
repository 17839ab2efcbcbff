import { memo } from 'react';
import { View } from 'react-native';
import type { Review } from '../../services/schema.generated';
import { formatDate } from '../../utils/format/dates';
import { getLocalDate } from '../../utils/localTime';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { Stars } from './Stars';

export const ReviewCard = memo(function ReviewCard({ review }: { review: Review }) {
  return (
    <Card>
      <Row isSpread canWrap>
        <View>
          <Text variant="item">{review.author_name}</Text>
          <Text variant="caption" color="secondaryText">
            {formatDate(getLocalDate(review.created_at), 'monthDayYear')}
          </Text>
        </View>
        <Stars value={review.stars} />
      </Row>
      {review.feedback !== null && <Text>{review.feedback}</Text>}
    </Card>
  );
});
