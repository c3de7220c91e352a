import type { Services } from '../../server/maritime/services';
import type { ApiClient } from '../apiClient';
import type { TestTeam } from '../testAccounts';

/** What sample content is made with, once the simulated fleet is at sea. */
export interface SampleWorld extends TestTeam {
  operator: ApiClient;
  services: Services;
}
