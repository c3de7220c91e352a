import type { LayerKind } from '../../../../domain/layers/kinds';
import type { LayerData } from '../zone';
import { ecaLayer } from './eca';
import { inlLayer } from './inl';
import { loadLineLayer } from './loadLines';
import { polarLayer } from './polar';
import { warLayer } from './war';

export const BUILT_IN: [LayerKind, LayerData][] = [
  ['eca', ecaLayer],
  ['war', warLayer],
  ['inl', inlLayer],
  ['polar', polarLayer],
  ['loadline', loadLineLayer],
];
