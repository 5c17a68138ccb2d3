/** @import { ReportCreateRequest } from './schema' */
import { useMutation } from '@tanstack/react-query';

import { api } from './client';

export function useCreateReport() {
  return useMutation({
    /** @param {ReportCreateRequest} report */
    mutationFn: (report) => api.post('/reports', report),
    meta: { hasOwnErrorUi: true },
  });
}
