/** Without 0 and O, 1, I and L, 2 and Z, 5 and S, 8 and B, or U and V. */
export const INVITE_CODE_CHARACTERS = 'ACDEFGHJKMNPQRTWXY34679';

/** The code follows `#`, which browsers and chats' previews never send to a server. */
export const inviteLink = (serverUrl: string, code: string): string =>
  `${serverUrl}/#invite=${code}`;

export const inviteCodeInLink = (text: string): string | undefined =>
  /#invite=([a-z0-9]{8})/i.exec(text)?.[1]?.toUpperCase();

const CODE_AS_A_WORD = `\\b[${INVITE_CODE_CHARACTERS}]{8}\\b`;

/** Finds the code in what was typed or pasted: the code alone, its link, or a message with either. */
export function inviteCodeIn(typed: string): string | undefined {
  const text = typed.normalize('NFKC');
  const bare = text.replace(/[^\p{L}\p{N}]/gu, '');
  if (/^[a-z0-9]{8}$/i.test(bare)) return bare.toUpperCase();
  // A team's name comes before the code, and may look like one. So may "teammate", but for its case.
  const lastWord = (flags: string) => text.match(new RegExp(CODE_AS_A_WORD, flags))?.at(-1);
  return inviteCodeInLink(text) ?? lastWord('g') ?? lastWord('gi')?.toUpperCase();
}
