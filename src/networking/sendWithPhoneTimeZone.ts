import { getPhoneTimeZone } from '../utils/timeZone';
import { ApiError } from './ApiError';

/** Sends the request again without a zone if the server does not know the phone's. */
export async function sendWithPhoneTimeZone<Data>(
  sendRequest: (timeZone?: string) => Promise<Data>,
): Promise<Data> {
  try {
    return await sendRequest(getPhoneTimeZone());
  } catch (error) {
    if (error instanceof ApiError && 'timeZone' in error.fieldErrors) {
      return sendRequest();
    }
    throw error;
  }
}
