import { LegalDocumentScreen } from './LegalDocumentScreen';

export const legalRoutes = [{ name: 'LegalDocument', component: LegalDocumentScreen }];
