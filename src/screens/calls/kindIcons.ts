export const KIND_ICONS = { video: 'camera', voice: 'phone' } as const;
