export interface RosterSelection {
  kind: 'class' | 'member';
  id: string;
}

export interface SelectionProps {
  selectedId?: string;
  onSelect: (selection: RosterSelection) => void;
}
