import { addListener } from '@reduxjs/toolkit';
import { useEffect, useRef } from 'react';
import type { SocketEvent } from '../../domain/events';
import { socketEventReceived } from '../store/connection';
import { useAppDispatch } from './useStore';

/** For reacting to an event, as with a banner. Refetching its data happens by itself. */
export function useSocketEvent<Payload>(name: SocketEvent, handler: (payload: Payload) => void) {
  const dispatch = useAppDispatch();
  const latest = useRef(handler);
  useEffect(() => {
    latest.current = handler;
  });
  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: socketEventReceived,
          effect: ({ payload: event }) => {
            if (event.name === name) latest.current(event.payload as Payload);
          },
        }),
      ),
    [dispatch, name],
  );
}
