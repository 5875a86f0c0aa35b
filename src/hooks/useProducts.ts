import { withDeadline } from '@farline/common/backend/deadline';
import { useQuery } from '@tanstack/react-query';

import { useServices } from './useApp';

export function useProducts() {
  const { billing } = useServices();

  return useQuery({ queryKey: ['products'], queryFn: () => withDeadline(billing.listProducts()) });
}
