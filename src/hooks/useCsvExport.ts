import { usePlatform } from '../services/platform';
import { useFailureBanner } from './useBanner';
import { useCredentials } from './useSession';

type Params = Record<string, string | undefined>;

const queryOf = (params: Params) =>
  Object.entries(params)
    .flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []))
    .join('&');

/** Downloads a table from our server as `name` with ".csv". A failure shows as a banner. */
export function useCsvExport(): (path: string, name: string, params?: Params) => Promise<void> {
  const { files } = usePlatform();
  const credentials = useCredentials();
  const showFailure = useFailureBanner();
  return (path, name, params = {}) => {
    const address = [path, queryOf(params)].filter(Boolean).join('?');
    const file = { path: address, fileName: `${name}.csv`, mime: 'text/csv' };
    return files.download(credentials, file).catch(showFailure);
  };
}
