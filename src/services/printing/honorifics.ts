export const JAPANESE_HONORIFIC = '様';

/** 殿 and さん count only after a space, because names such as 高砂殿 and パン屋さん end with them. */
const HONORIFIC_IN_NAME =
  /^(Mr|Mrs|Ms|Mx|Miss|Dr|Prof|Herr|Frau|Mme)(\.|\s)|(様|さま|御中|先生|各位|\s殿|\sさん)$/;

/** Honorifics that follow the name: those in East Asian scripts, and a few in Latin script. */
const SUFFIX_HONORIFIC = /^([\u3040-\ud7af]|(sama|san|esq\.?)$)/i;

/** Returns `name` with `honorific`, or unchanged when it was entered with an honorific already. */
export function addHonorific(name: string, honorific: string): string {
  const isPresent = name.startsWith(`${honorific} `) || name.endsWith(` ${honorific}`);
  if (honorific === '' || isPresent || HONORIFIC_IN_NAME.test(name)) return name;
  return SUFFIX_HONORIFIC.test(honorific) ? `${name} ${honorific}` : `${honorific} ${name}`;
}
