import type { ReactNode } from 'react';

import { Glyph } from '@/components/ui/Glyph';
import type { IconName } from '@/components/ui/icons';
import { Note } from '@/components/ui/Note';
import { Page } from '@/components/ui/Page';
import { PageBody } from '@/components/ui/PageBody';
import { PillButton, type PillButtonProps } from '@/components/ui/PillButton';

export type PromptProps = {
  icon: IconName;
  title: string;
  body?: string;
  /** The first is the main one. */
  actions: readonly PillButtonProps[];
};

/** A whole screen that says one thing, and what can be done about it. */
export function Prompt({ icon, title, body, actions }: PromptProps): ReactNode {
  return (
    <Page>
      <PageBody>
        <Glyph name={icon} tone="accent" size={24} />
        <Note announce kind="strong" tone="text">
          {title}
        </Note>
        {body ? <Note>{body}</Note> : null}
      </PageBody>
      {actions.map((action, index) => (
        <PillButton key={action.label} primary={index === 0} {...action} />
      ))}
    </Page>
  );
}
