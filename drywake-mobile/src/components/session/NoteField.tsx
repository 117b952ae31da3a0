import { noteField } from 'drywake-core';
import type { ReactNode } from 'react';
import { TextField } from '../ui/TextField';

export function NoteField({
  note,
  onChange,
}: {
  note: string;
  onChange(note: string): void;
}): ReactNode {
  const error = noteField.safeParse(note).error?.issues[0]?.message;
  return (
    <TextField
      multiline
      label="Note"
      placeholder="How did it go?"
      value={note}
      onChangeText={onChange}
      error={error}
    />
  );
}
