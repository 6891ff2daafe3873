import { useStore } from 'zustand';

import { ItemList } from '../ItemList';
import { Section } from '../Section';
import type { ControlsProps } from '../Section';

/** What the app has asked of the operating system. */
export function ActivitySection({ controls }: ControlsProps) {
  const { notifications, launches, trackingNotice } = useStore(controls.device);

  const notificationItems = notifications.map(({ id, title, body }) => ({
    key: id,
    title,
    detail: body,
    actions: (
      <button onClick={() => controls.openNotification(id)}>Open</button>
    ),
  }));
  const launchItems = launches.map(({ target, detail }, index) => ({
    key: index,
    title: `Opened ${target}`,
    detail,
  }));

  return (
    <Section
      title="Outside the app"
      icon="open-in-new"
      summary={trackingNotice ? 'Tracking service running' : undefined}
    >
      <ItemList
        emptyText="System notifications, calls, directions and settings appear here."
        items={[...notificationItems, ...launchItems.reverse()]}
      />
    </Section>
  );
}
