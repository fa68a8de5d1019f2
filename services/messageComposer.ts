import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

export type MessageComposer = {
  /** Android does not report the outcome, so there 'sent' means that the composer opened. */
  composeMessage(phoneNumber: string, text: string): Promise<'sent' | 'cancelled' | 'unavailable'>;
};

export const messageComposer: MessageComposer = {
  async composeMessage(phoneNumber, text) {
    if (!(await isAvailableAsync())) return 'unavailable';
    const { result } = await sendSMSAsync(phoneNumber, text);
    return result === 'cancelled' ? 'cancelled' : 'sent';
  },
};
