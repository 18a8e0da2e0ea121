import { ScrollView, View } from 'react-native';
import { createStore } from 'zustand';

/** Shows a heading or the edge of the item before, so that it is plain where the list stands. */
const LEAD = 40;

interface Span {
  top: number;
  bottom: number;
}

interface Sight {
  offset: number;
  height: number;
  spans: Partial<Record<string, Span>>;
}

/** Those of these items that are not whole in view. One taller than the view needs only to fill it. */
export function outOfView({ offset, height, spans }: Sight, ids: string[]) {
  const sides = { above: [] as string[], below: [] as string[] };
  for (const id of ids) {
    const span = spans[id];
    if (!span || height === 0) continue;
    const [pastTop, pastBottom] = [span.top - offset, span.bottom - offset - height];
    if (pastTop < -1 && pastBottom < -1) sides.above.push(id);
    if (pastTop > 1 && pastBottom > 1) sides.below.push(id);
  }
  return sides;
}

/** Knows where the items of a `ScrollArea` are. The area opens with the item `firstId` in view. */
export function createScrollWatch(firstId?: string) {
  const sight = createStore<Sight>(() => ({ offset: 0, height: 0, spans: {} }));
  const views = new Map<string, View | null>();
  const refs: Record<string, (view: View | null) => void> = {};
  let scroller: ScrollView | null = null;
  let wanted = { id: firstId, lead: LEAD };

  function bring(id: string, animated = true, mostLead = LEAD) {
    const { spans, height } = sight.getState();
    const span = spans[id];
    if (!span) return;
    const lead = Math.max(0, Math.min(mostLead, height - (span.bottom - span.top)));
    scroller?.scrollTo({ y: Math.max(0, span.top - lead), animated });
  }

  const measure = (view: View, content: View) =>
    new Promise<Span>((resolve) =>
      view.measureLayout(content, (_x, top, _width, height) =>
        resolve({ top, bottom: top + height }),
      ),
    );

  return {
    sight,
    bring,
    refFor: (id: string) => (refs[id] ??= (view) => void views.set(id, view)),

    /** Holds through the next change of layout, and scrolls no further than that needs. */
    keepInView(id: string | undefined) {
      wanted = { id, lead: Infinity };
    },

    async noteLayout(area: ScrollView | null, content: View | null) {
      scroller = area;
      const measured = Array.from(views, async ([id, view]) => [
        id,
        view && content && (await measure(view, content)),
      ]);
      sight.setState({ spans: Object.fromEntries(await Promise.all(measured)) });
      if (!wanted.id || sight.getState().height === 0) return;
      const { above, below } = outOfView(sight.getState(), [wanted.id]);
      if (above.length + below.length > 0) bring(wanted.id, false, wanted.lead);
      wanted.id = undefined;
    },
  };
}

export type ScrollWatch = ReturnType<typeof createScrollWatch>;
