import { useDispatch, useSelector } from 'react-redux';
import type { RootState } from '../store/reducer';
import type { AppStore } from '../store/store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
