:root {
  color-scheme: light dark;

  --background: light-dark(#ffffff, #0a0b14);
  --surface: light-dark(#f8f8fd, #111320);
  --surface-raised: light-dark(#f0f0f8, #1a1d2e);
  --outline: light-dark(#e5e7eb, #1e2038);
  --outline-strong: light-dark(#c4c7d6, #363a5c);
  --text: light-dark(#1a1b2e, #e2e8f0);
  --secondary-text: light-dark(#4b5563, #94a3b8);
  --primary: #4f46e5;
  --on-primary: #ffffff;
  --primary-text: light-dark(#4f46e5, #818cf8);
  --primary-tint: light-dark(#6366f11f, #6366f126);
  --success: light-dark(#047857, #10b981);
  --warning: light-dark(#92400e, #fbbf24);
  --error: light-dark(#b91c1c, #f87171);
  --success-tint: light-dark(#e7f6ef, #0b211f);
  --warning-tint: light-dark(#fef5dd, #241e12);
  --error-tint: light-dark(#fdeeee, #26151d);
  --video-background: #0a0b14;
  --video-scrim: #000000c7;
  --on-video: #ffffff;

  --font-text: 'Noto Sans JP Variable', 'Noto Sans KR Variable', system-ui, sans-serif;
  --font-mono: 'Space Mono', var(--font-text);
  --radius-small: 8px;
  --radius-medium: 12px;
  --radius-large: 16px;
  --radius-full: 999px;
  --border: 1px solid var(--outline);
  --touch-target: 44px;
  --page-width: 1280px;
  --page-gutter: clamp(16px, 2.5vw, 24px);
}

:root:lang(ko) {
  --font-text: 'Noto Sans KR Variable', 'Noto Sans JP Variable', system-ui, sans-serif;
  word-break: keep-all;
}

:root:lang(ja) {
  word-break: auto-phrase;
}

@media screen {
  :root[data-theme='light'] {
    color-scheme: light;
  }

  :root[data-theme='dark'] {
    color-scheme: dark;
  }
}

[data-tone='neutral'] {
  --tone: var(--secondary-text);
  --tone-tint: var(--surface-raised);
}

[data-tone='primary'] {
  --tone: var(--primary-text);
  --tone-tint: var(--primary-tint);
}

[data-tone='success'] {
  --tone: var(--success);
  --tone-tint: var(--success-tint);
}

[data-tone='warning'] {
  --tone: var(--warning);
  --tone-tint: var(--warning-tint);
}

[data-tone='error'] {
  --tone: var(--error);
  --tone-tint: var(--error-tint);
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 var(--font-text);
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

ul,
ol {
  list-style: none;
}

code {
  font-family: var(--font-mono);
  font-variant-ligatures: none;
}

svg {
  flex: none;
}

button,
select {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}

@media print {
  :root {
    color-scheme: light;
    font-size: 12px;
    print-color-adjust: exact;
  }

  [data-print='hidden'] {
    display: none !important;
  }
}

/* These boxes replace the browser's own, which would print a share link with its token. */
@page {
  margin: 16mm 14mm;

  @top-center {
    content: '';
  }

  @bottom-center {
    content: counter(page) ' / ' counter(pages);
    font: 8pt sans-serif;
  }
}
