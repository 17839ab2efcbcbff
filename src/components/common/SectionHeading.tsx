import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Row } from './Row';
import { Text } from './Text';

/** `onSeeAll` adds a link to the whole list of which the section shows a part. */
export function SectionHeading({ title, onSeeAll }: { title: string; onSeeAll?: () => void }) {
  const { t } = useTranslation();
  return (
    <Row isSpread canWrap>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {onSeeAll && (
        <Button label={t('common.seeAll')} variant="link" isCompact onPress={onSeeAll} />
      )}
    </Row>
  );
}
