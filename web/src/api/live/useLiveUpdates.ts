import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Schemas } from '../types';
import { createRefetchQueue } from './refetchQueue';
import { connectLiveSocket } from './socket';

export type ConnectionStatus = 'connecting' | 'live' | 'disconnected';

function getStaleKeys(message: Schemas['StaffMessage']): QueryKey[] {
  switch (message.type) {
    case 'ready':
      return [
        ['board'],
        ['appointment'],
        ['track'],
        ['invoices'],
        ['providers'],
      ];
    case 'appointment.updated':
      return [
        ['board'],
        ['appointment', message.appointmentId],
        ['providers', 'detail'],
        ['providers', 'deletionRequests'],
      ];
    case 'invoice.updated':
      return [['invoices'], ['appointment', message.appointmentId]];
    case 'track.updated':
      return [['track', message.appointmentId]];
    case 'providers.updated':
      return [['providers'], ['board'], ['appointment']];
    default:
      return [];
  }
}

/** Refetches whatever the server announces as changed. */
export function useLiveUpdates(): ConnectionStatus {
  const queryClient = useQueryClient();
  const [status, setStatus] = useState<ConnectionStatus>('connecting');

  useEffect(() => {
    const queue = createRefetchQueue(queryClient);
    const disconnect = connectLiveSocket({
      onMessage(message) {
        setStatus('live');
        getStaleKeys(message).forEach(queue.enqueue);
      },
      onDisconnect: () => setStatus('disconnected'),
    });
    return () => {
      disconnect();
      queue.clear();
    };
  }, [queryClient]);

  return status;
}
