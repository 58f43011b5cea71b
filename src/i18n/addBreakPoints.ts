/** Lets a domain or package name wrap after a dot or slash, by adding zero-width spaces. */
export function addBreakPoints(name: string): string {
  return name.replace(/[./](?=\w)/g, '$&\u200B');
}

/** Lets an email address wrap before its `@`. */
export function addEmailBreakPoint(email: string): string {
  return email.replace('@', '\u200B@');
}
