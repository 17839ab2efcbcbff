import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Row } from './Row';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  trailing?: ReactNode;
  /** Adds a link to the whole list of which the section shows a part. */
  onSeeAll?: () => void;
}

export function SectionHeading({ title, trailing, onSeeAll }: SectionHeadingProps) {
  const { t } = useTranslation();
  return (
    <Row isSpread canWrap>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {trailing}
      {onSeeAll && (
        <Button label={t('common.seeAll')} variant="link" isCompact onPress={onSeeAll} />
      )}
    </Row>
  );
}
