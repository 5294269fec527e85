import type { ComponentChildren, TargetedKeyboardEvent } from 'preact';
import { formatNumber } from '../localization';
import { Pill } from './Banner';
import './Tabs.css';

export interface Tab<Id extends string> {
  id: Id;
  label: string;
  /** Shows a dot, which screen readers read as this text. */
  badgeLabel?: string;
  /** Shown beside the label unless it is 0. */
  count?: number;
}

interface TabsProps<Id extends string> {
  label: string;
  tabs: Tab<Id>[];
  selectedId: Id;
  onSelect: (id: Id) => void;
  /** If false, the arrow keys are left to the page and the Tab key stops at every tab. */
  usesArrowKeys?: boolean;
}

export function Tabs<Id extends string>(props: TabsProps<Id>) {
  const { label, tabs, selectedId, onSelect, usesArrowKeys = true } = props;

  function handleKeyDown(event: TargetedKeyboardEvent<HTMLButtonElement>, index: number) {
    const indexByKey: Record<string, number> = {
      ArrowLeft: index - 1,
      ArrowRight: (index + 1) % tabs.length,
      Home: 0,
      End: -1,
    };
    const targetIndex = indexByKey[event.key];
    const targetTab = targetIndex === undefined ? undefined : tabs.at(targetIndex);
    if (!targetTab) return;
    event.preventDefault();
    onSelect(targetTab.id);
    document.getElementById(`tab-${targetTab.id}`)?.focus();
  }

  return (
    <div class="tabs" role="tablist" aria-label={label}>
      {tabs.map((tab, index) => (
        <button
          key={tab.id}
          id={`tab-${tab.id}`}
          class="tabs__tab"
          type="button"
          role="tab"
          aria-selected={tab.id === selectedId}
          aria-controls={`panel-${tab.id}`}
          tabIndex={usesArrowKeys && tab.id !== selectedId ? -1 : 0}
          onClick={() => onSelect(tab.id)}
          onKeyDown={(event) => usesArrowKeys && handleKeyDown(event, index)}
        >
          {tab.label}
          {!!tab.count && <Pill tone="accent">{formatNumber(tab.count)}</Pill>}
          {tab.badgeLabel && <span class="tabs__badge" role="img" aria-label={tab.badgeLabel} />}
        </button>
      ))}
    </div>
  );
}

interface TabPanelProps {
  id: string;
  isSelected: boolean;
  children: ComponentChildren;
}

/** Stays mounted while hidden, so that typed text survives a change of tab. */
export function TabPanel({ id, isSelected, children }: TabPanelProps) {
  return (
    <div
      id={`panel-${id}`}
      class="tab-panel"
      role="tabpanel"
      aria-labelledby={`tab-${id}`}
      tabIndex={0}
      hidden={!isSelected}
    >
      {children}
    </div>
  );
}
