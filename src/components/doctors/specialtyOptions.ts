import { t } from 'i18next';
import { specialtyValues, type Specialty } from '../../services/schema.generated';
import type { Option } from '../common/option';

export function listSpecialtyOptions(): Option<Specialty>[] {
  return specialtyValues
    .map((value) => ({ value, label: t(`specialties.${value}`) }))
    .sort((first, second) => first.label.localeCompare(second.label));
}
