import { Platform, Share } from 'react-native';

/** Opens the system's share sheet. Android's takes no separate link. */
export async function shareLink(title: string, url: string): Promise<'sheet' | 'copied'> {
  const content = Platform.OS === 'ios' ? { url } : { title, message: `${title}\n${url}` };
  await Share.share(content, { subject: title });
  return 'sheet';
}
