import { Header } from './Header';
import { QueryView } from './QueryView';
import { Screen } from './Screen';

/** Renders `children(data)`, a whole screen, once `query` has data, and a frame until then. */
export function EditorLoader({ title, query, children }) {
  // A failed refetch must not unmount a form with typed text.
  if (query.data) return children(query.data);
  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={query} />
    </Screen>
  );
}
