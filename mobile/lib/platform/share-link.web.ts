/** Opens the browser's share sheet, or copies the link where there is none. */
export async function shareLink(title: string, url: string): Promise<'sheet' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  try {
    await navigator.share({ title, url });
  } catch (error) {
    const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!wasDismissed) throw error;
  }
  return 'sheet';
}
