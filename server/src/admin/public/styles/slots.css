/* The colours are those of the app's src/core/formations/slots.ts. */
.slot {
  display: inline-grid;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  color: #0f172a;
  font-size: 12px;
  font-weight: 700;
  &[data-slot="P"] {
    background: #b91c1c;
    color: #ffffff;
  }
  &[data-slot="OF"] {
    background: #7dd3fc;
  }
  &[data-slot="IF"] {
    background: #f9a8d4;
  }
  &[data-slot="OC"] {
    background: #0d9488;
  }
  &[data-slot="IC"] {
    background: #1e40af;
    color: #ffffff;
  }
  &[data-slot="OR"] {
    background: #f97316;
  }
  &[data-slot="IR"] {
    background: #a78bfa;
  }
  &[data-slot="T"] {
    background: #fde047;
  }
}
