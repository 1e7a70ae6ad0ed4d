package share

import (
	"cmp"
	"maps"
	"slices"
	"time"

	"roadseal/server/api"
	"roadseal/server/internal/segment"
	"roadseal/server/internal/timestamp"
)

// A verifier warns about an impact event that lies further outside the manifest's range.
const impactTolerance = 5 * time.Second

func buildManifest(share Share, segments []segment.Segment) api.Manifest {
	manifest := api.Manifest{
		Format:       api.ManifestFormatRoadsealManifestV1,
		ChainID:      share.ChainID,
		ExportedAt:   timestamp.Format(time.Now()),
		ImpactEvents: collectImpactEvents(share, segments),
	}
	for _, shared := range segments {
		manifest.Segments = append(manifest.Segments, toManifestSegment(shared))
		if shared.Metadata != nil {
			manifest.UtcOffsetMinutes = shared.Metadata.UtcOffsetMinutes
		}
	}
	return manifest
}

// getMetadata fills the manifest's required fields with the app's defaults for a segment that was
// deleted from the backup before the phone reported it.
func getMetadata(shared segment.Segment) api.SegmentMetadata {
	if shared.Metadata == nil {
		return api.SegmentMetadata{State: api.SegmentStateDeleted, Camera: api.CameraRear, FileExtension: api.FileExtensionMp4}
	}
	return *shared.Metadata
}

func toManifestSegment(shared segment.Segment) api.ManifestSegment {
	link, metadata := shared.Link, getMetadata(shared)
	entry := api.ManifestSegment{
		ID:            link.ID,
		TripID:        link.TripID,
		Index:         link.Index,
		Sequence:      link.Sequence,
		StartedAt:     link.StartedAt,
		DurationMs:    link.DurationMs,
		Sha256:        link.Sha256,
		GpsDigest:     link.GpsDigest,
		PrevLinkHash:  link.PrevLinkHash,
		LinkHash:      link.LinkHash,
		Receipt:       shared.Receipt,
		State:         metadata.State,
		SizeBytes:     metadata.SizeBytes,
		Camera:        metadata.Camera,
		HasAudio:      metadata.HasAudio,
		ProtectReason: metadata.ProtectReason,
	}
	// Samples accompany only a video, so that a route leaks no further than the footage.
	if hasVideo(shared) {
		entry.State = api.SegmentStateSealed
		entry.GpsSamples = metadata.GpsSamples
	}
	if shared.ContentState == api.ContentStateDeleted && metadata.State != api.SegmentStateMissing {
		entry.State = api.SegmentStateDeleted
	}
	return entry
}

// collectImpactEvents merges the copies that an event's segments carry, and keeps what lies within
// the share's range.
func collectImpactEvents(share Share, segments []segment.Segment) []api.ManifestImpactEvent {
	earliest := timestamp.Format(share.StartedAt.Add(-impactTolerance))
	latest := timestamp.Format(share.EndedAt.Add(impactTolerance))
	eventsByID := map[string]api.ManifestImpactEvent{}
	for _, shared := range segments {
		for _, reported := range getMetadata(shared).ImpactEvents {
			if reported.T < earliest || reported.T > latest {
				continue
			}
			event := eventsByID[reported.ID]
			if reported.PeakG >= event.PeakG {
				event.T, event.PeakG = reported.T, reported.PeakG
			}
			event.SegmentIds = append(event.SegmentIds, shared.Link.ID)
			eventsByID[reported.ID] = event
		}
	}
	events := slices.AppendSeq([]api.ManifestImpactEvent{}, maps.Values(eventsByID))
	slices.SortFunc(events, func(a, b api.ManifestImpactEvent) int { return cmp.Compare(a.T, b.T) })
	return events
}
