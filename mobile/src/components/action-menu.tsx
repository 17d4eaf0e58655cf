import { type ReactNode, useState } from 'react';

import { IconButton } from './button';
import { Dialog } from './dialog';
import { ListRow, type ListRowProps } from './list';
import { Column } from './stack';

export interface MenuAction extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'isDestructive' | 'disabled'
> {
  onPress(): void;
}

interface ActionMenuProps {
  /** Names what the actions apply to. The button's label is "Options for {title}". */
  title: string;
  /** Falsy entries are skipped, so that a condition can stand in the list. */
  actions: (MenuAction | false | undefined)[];
  variant?: 'plain' | 'tonal' | 'floating';
}

/** A button that opens a list of actions. */
export function ActionMenu({ title, actions, variant }: ActionMenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter((action) => !!action);
  if (availableActions.length === 0) return null;
  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={`Options for ${title}`}
        variant={variant}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)}>
          <Column>
            {availableActions.map((action) => (
              <ListRow
                key={action.label}
                {...action}
                trailing={null}
                onPress={() => {
                  setIsOpen(false);
                  action.onPress();
                }}
              />
            ))}
          </Column>
        </Dialog>
      )}
    </>
  );
}
