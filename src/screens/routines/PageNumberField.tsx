import type { ComponentProps } from 'react';

import { TextField } from '../../components/TextField';

/** Leaves room for spaces around a pasted number. */
const MAX_TEXT_LENGTH = 8;

export function PageNumberField(fieldProps: ComponentProps<typeof TextField>) {
  return (
    <TextField inputMode="numeric" maxLength={MAX_TEXT_LENGTH} selectTextOnFocus {...fieldProps} />
  );
}
