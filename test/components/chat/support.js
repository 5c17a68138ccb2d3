import { RealtimeConnection } from '../../../src/components/chat/RealtimeConnection';
import { buildEmptyRoutes, renderScreen } from '../../support';
import { buildChat } from '../../support/chat';

export const CLUB_CHAT = buildChat({ kind: 'club', title: '산우회', partner: null });

/** Renders `element` with a socket to the echo `server`. */
export function renderConnected(element, server) {
  return renderScreen(
    <>
      <RealtimeConnection />
      {element}
    </>,
    {
      adapters: { createSocket: server.createSocket },
      routes: buildEmptyRoutes('ProfileDetail'),
    },
  );
}
