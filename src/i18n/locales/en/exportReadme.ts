export const exportReadme = {
  title: 'Dashcam footage from Roadseal',
  period: 'Recorded from {{start}} to {{end}} (UTC).',
  checkHeading: 'How to check it',
  checkPage:
    'Open {{verifierUrl}} and drop this ZIP file on the page. You need no account, and the files stay on your computer. The page says whether the footage has changed since the Roadseal server confirmed it, and plays it with time, position and speed.',
  checkChecksums:
    'For a quick check of the videos alone, run "sha256sum -c SHA256SUMS" in this folder. That does not check the times or the server\'s confirmations.',
  contentsHeading: 'What is in this folder',
  videos: 'the original videos',
  manifest: "each clip's time, GPS positions and hashes, and the server's signed confirmations",
  checksums: 'the SHA-256 hash of each video at the time it was sealed',
  route: 'the route, for mapping software',
  limitsHeading: 'What the check does not establish',
  limits:
    "It does not show that the camera saw a real scene, that the GPS position was true, or that this export holds every clip of the trip. It relies on the server operator's key and clock.",
  forwarding:
    'Pass this ZIP file on unchanged. Messaging apps re-encode videos that are sent on their own, and those then fail the check.',
};
