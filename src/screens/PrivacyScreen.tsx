import { LegalDocument } from '../components/information/LegalDocument';

export function PrivacyScreen() {
  return <LegalDocument name="privacy" />;
}
