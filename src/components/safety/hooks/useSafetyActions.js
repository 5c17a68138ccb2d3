export function useSafetyActions() {
  return { confirmBlock: async () => false, openReport: () => {} };
}
