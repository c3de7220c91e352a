import { MINUTE, SECOND } from '../../../domain/time';
import { OperatorError } from '../../core/errors';

const MAX_SILENCE = 30 * SECOND;
const MAX_DURATION = 10 * MINUTE;

/** `fetch` takes a name and password only as a header. */
function requestFor(address: URL): Request {
  const { username, password, origin, pathname, search } = address;
  const login = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  const headers = username ? { authorization: `Basic ${login}` } : undefined;
  return new Request(origin + pathname + search, { headers });
}

/** The body at an address. Failures name only the host, since the rest may hold a key. */
export async function* download(address: URL, stop: AbortSignal, maxSilence = MAX_SILENCE) {
  const { host } = address;
  const controller = new AbortController();
  const giveUp = (reason: string) => () =>
    controller.abort(new OperatorError(`${host} ${reason}.`));
  const silence = setTimeout(giveUp(`sent nothing for ${maxSilence / SECOND} s`), maxSilence);
  const deadline = setTimeout(giveUp(`took over ${MAX_DURATION / MINUTE} minutes`), MAX_DURATION);
  try {
    const signal = AbortSignal.any([stop, controller.signal]);
    const response = await fetch(requestFor(address), { signal });
    if (!response.ok) throw new OperatorError(`${host} answered with status ${response.status}.`);
    for await (const chunk of response.body ?? []) {
      silence.refresh();
      yield chunk as Uint8Array;
    }
  } catch (error) {
    if (error instanceof OperatorError || stop.aborted) throw error;
    const { cause } = error as { cause?: { code?: string } };
    throw new OperatorError(`${host} could not be read (${cause?.code ?? 'no connection'}).`);
  } finally {
    clearTimeout(silence);
    clearTimeout(deadline);
    controller.abort();
  }
}
