import { useState } from 'react';

import { FieldGroup } from '@/components/FieldGroup';

import { DefinitionRow } from './DefinitionRow';
import { LICENSES_TITLE, LicensesSheet } from './LicensesSheet';
import { LinkRow } from './LinkRow';

export function Credits() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <FieldGroup title="Credits">
      <DefinitionRow term="Fonts and icons" description="Roboto, DSEG, Lucide and Feather" />
      <LinkRow
        title={LICENSES_TITLE}
        description="For fonts, icons and code"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LicensesSheet onClose={() => setIsSheetOpen(false)} />}
    </FieldGroup>
  );
}
