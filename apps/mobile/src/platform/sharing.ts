import {Linking} from 'react-native';
import Share from 'react-native-share';
import type {SharingService} from './types';

async function shareText(text: string): Promise<void> {
  await Share.open({message: text, failOnCancel: false});
}

export const sharingService: SharingService = {
  shareText,
  async shareFile({uri, mimeType}) {
    await Share.open({url: uri, type: mimeType, failOnCancel: false});
  },
  // Share.shareSingle is not used: it targets one package, so it opens the app store
  // on a phone with only WhatsApp Business. Both apps handle the whatsapp:// link.
  async openWhatsApp({phone, text}) {
    const recipient = phone ? `phone=${phone.replace(/\D/g, '')}&` : '';
    const url = `whatsapp://send?${recipient}text=${encodeURIComponent(text)}`;
    await ((await Linking.canOpenURL(url))
      ? Linking.openURL(url)
      : shareText(text));
  },
};
