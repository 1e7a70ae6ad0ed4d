import { LegalDocument } from '../components/information/LegalDocument';

export function TermsScreen() {
  return <LegalDocument name="terms" />;
}
