/**
 * Returns the form in which a search compares text: no case, no diacritics, and
 * Hangul as jamo, so that a syllable matches while it is being composed.
 */
export function foldText(text: string): string {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f]/g, '')
      // These two letters have no decomposition.
      .replace(/ı/g, 'i')
      .replace(/đ/g, 'd')
  );
}
