/* The colours are those of the app's src/theme/colors.ts, light first. */
:root {
  color-scheme: light dark;
  --background: light-dark(#ffffff, #0f172a);
  --surface: light-dark(#f8fafc, #1e293b);
  --input: light-dark(#eef2f7, #334155);
  --border: light-dark(#e2e8f0, #334155);
  --control: light-dark(#64748b, #8291a7);
  --primary: light-dark(#0f172a, #ffffff);
  --secondary: light-dark(#475569, #a8b5c7);
  --accent: light-dark(#166534, #22c55e);
  --accent-soft: light-dark(#dcf3e4, #143528);
  --on-accent: light-dark(#ffffff, #0f172a);
  --danger: light-dark(#b91c1c, #fca5a5);
  --danger-soft: light-dark(#fde8e8, #45222b);
  --warning: light-dark(#854d0e, #fcd34d);
  --warning-soft: light-dark(#fef3c7, #3d331a);
  --plate: #f1f5f9;
  --on-plate: #0f172a;
  --tab-bar-height: calc(60px + env(safe-area-inset-bottom));
  scroll-padding-block: 16px 96px;
}
