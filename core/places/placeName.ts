import { zPlace } from '@/core/api/generated/zod.gen';

const CONTROL_CHARACTER_PATTERN = /[\u0000-\u001f\u007f-\u009f]|[\ud800-\udfff]/u;

type PlaceNameResult = { name: string; errorMessage?: never } | { name?: never; errorMessage: string };

/** The length limits come from the server's schema, so a name that is accepted offline can be uploaded later. */
export function parsePlaceName(input: string): PlaceNameResult {
  const name = input.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (name === '') return { errorMessage: 'Enter a name.' };
  if (CONTROL_CHARACTER_PATTERN.test(name)) return { errorMessage: 'This name has a hidden character. Type it again.' };
  if (!zPlace.shape.name.safeParse(name).success) {
    return { errorMessage: `Use ${zPlace.shape.name.maxLength} characters or fewer.` };
  }
  return { name };
}
