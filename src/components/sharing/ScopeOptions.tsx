import { useTranslation } from 'react-i18next';
import type { Scope } from '../../services/schema.generated';
import { RadioCards } from '../forms/RadioCards';
import { KIND_ICONS } from '../readings/readingAppearance';

/** The default is first, so that it is visible without scrolling. */
const SCOPES: Scope[] = ['both', 'glucose', 'bp'];
const SCOPE_ICONS = { ...KIND_ICONS, both: 'pulse' } as const;

export function ScopeOptions(props: { value: Scope; onChange: (scope: Scope) => void }) {
  const { t } = useTranslation();
  const options = SCOPES.map((value) => ({
    value,
    icon: SCOPE_ICONS[value],
    label: t(`sharing.scopes.${value}.title`),
    description: t(`sharing.scopes.${value}.description`),
  }));
  return <RadioCards options={options} {...props} />;
}
