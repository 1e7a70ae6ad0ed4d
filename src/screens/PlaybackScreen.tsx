import { useLocalSearchParams } from 'expo-router';

import { SegmentNotFound } from '../components/playback/SegmentNotFound';
import { TripPlayer } from '../components/playback/TripPlayer';
import { useSegmentsQuery } from '../hooks/useSegmentsQuery';

export function PlaybackScreen() {
  const { segmentId } = useLocalSearchParams<{ segmentId: string }>();
  const segment = useSegmentsQuery((segments) => segments.getSegment(segmentId));

  if (!segment) return <SegmentNotFound />;
  return <TripPlayer key={segment.id} initialSegment={segment} />;
}
