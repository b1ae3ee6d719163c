import { reverseTagId } from '@prumo/core/rules/employees/badges';
import { Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcEvents, NfcTech } from 'react-native-nfc-manager';
import { createSerialQueue } from '../../serial-queue';
import { untilAborted } from '../until-aborted';
import type { TagListener, TagReader } from './tag-reader';

// Only a tag's serial number is read, so blank tags and other systems' access cards work too.
const ANY_TAG_SILENTLY =
  NfcAdapter.FLAG_READER_NFC_A |
  NfcAdapter.FLAG_READER_NFC_B |
  NfcAdapter.FLAG_READER_NFC_F |
  NfcAdapter.FLAG_READER_NFC_V |
  NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK |
  NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS;

async function readContinuously(listener: TagListener) {
  NfcManager.setEventListener(NfcEvents.DiscoverTag, ({ id }) => {
    if (id) listener.onTag(id);
  });
  try {
    await NfcManager.registerTagEvent({
      isReaderModeEnabled: true,
      readerModeFlags: ANY_TAG_SILENTLY,
    });
    await untilAborted(listener.signal);
  } finally {
    NfcManager.setEventListener(NfcEvents.DiscoverTag, null);
    await NfcManager.unregisterTagEvent();
  }
}

/** iOS gives a tag's serial number only through a technology request. */
async function readUnderSheet(listener: TagListener) {
  const technologies = [NfcTech.MifareIOS, NfcTech.Iso15693IOS, NfcTech.IsoDep];
  const request = NfcManager.requestTechnology(technologies, { alertMessage: listener.prompt });
  // The request fails when the person closes the sheet or lets it time out.
  const found = await Promise.race([request.catch(() => null), untilAborted(listener.signal)]);
  try {
    const tag = found ? await NfcManager.getTag() : null;
    // In Android's order, so that one tag cannot be given to two people from two phones.
    if (tag?.id) listener.onTag(found === NfcTech.Iso15693IOS ? reverseTagId(tag.id) : tag.id);
  } finally {
    await NfcManager.cancelTechnologyRequest();
  }
}

const handsFree = Platform.OS === 'android';

/** The library has one listener, so a screen that is closing must let go before the next starts. */
const inTurn = createSerialQueue();

export const nfcReader: TagReader | null = {
  handsFree,
  async state() {
    if (!(await NfcManager.isSupported())) return 'absent';
    return (await NfcManager.isEnabled()) ? 'on' : 'off';
  },
  listen: (listener) =>
    inTurn(async () => {
      if (listener.signal.aborted) return;
      await NfcManager.start();
      await (handsFree ? readContinuously(listener) : readUnderSheet(listener));
    }),
};
