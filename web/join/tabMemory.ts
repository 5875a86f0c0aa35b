interface TabMemory {
  name?: string;
  token?: string;
}

// History state survives a reload, belongs to one tab, and works where storage is blocked.

export function recall(): TabMemory {
  return (history.state as TabMemory | null) ?? {};
}

export function remember(change: TabMemory): void {
  history.replaceState({ ...recall(), ...change }, '');
}
