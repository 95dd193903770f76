/** Users' text as a file name that every system and `file://` address takes. */
export function fileName(...parts: string[]): string {
  const safe = parts
    .join('-')
    .replace(/[\p{Cc}\s"#%&*/:<>?\\|]+/gu, '-')
    .replace(/^[.-]+/, '');
  return [...safe]
    .slice(-60)
    .join('')
    .replace(/^[.-]+/, '');
}
