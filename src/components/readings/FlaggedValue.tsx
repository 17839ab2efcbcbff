import { Row } from '../common/Row';
import { FlagBadge } from './FlagBadge';
import { ReadingValue, type ReadingValueProps } from './ReadingValue';

export function FlaggedValue({ values, units }: Pick<ReadingValueProps, 'values' | 'units'>) {
  return (
    <Row isSpread canWrap gap="xs">
      <ReadingValue values={values} units={units} variant="item" />
      <FlagBadge flag={values.flag} />
    </Row>
  );
}
