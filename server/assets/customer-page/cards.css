header {
  padding-block: 12px;
  border-bottom: 1px solid var(--line);
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  color: var(--action);
  font-size: 1.125rem;
  font-weight: 700;
}
.brand img {
  flex: none;
  object-fit: contain;
  border-radius: 6px;
  background: #fff;
}
.plate {
  padding: 2px 8px;
  border-radius: 5px;
  background: var(--plate);
  color: var(--onPlate);
  font-weight: 700;
  letter-spacing: 0.04em;
}
.badge {
  display: inline-flex;
  align-items: center;
  gap: 5px;
  padding: 3px 10px;
  border-radius: 1em;
  background: var(--tint);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 600;
}
.card,
.notice {
  display: grid;
  grid-template-columns: 100%;
  gap: 10px;
  padding: min(16px, 4vw);
  border: 1px solid var(--line);
  border-radius: 12px;
}
.card {
  background: var(--card);
  box-shadow: 0 2px 8px var(--shadow);
  break-inside: avoid;
}
.finding {
  border-left: 6px solid var(--tone);
}
.notice {
  gap: 4px;
  border-color: var(--tone);
  background: var(--tint);
}
.notice h2 {
  color: var(--tone);
}
.changed {
  padding: 6px 10px;
  border-radius: 8px;
  background: var(--actionTint);
  font-size: 0.875rem;
  font-weight: 600;
}
#news {
  position: fixed;
  inset: 8px 0 auto;
  z-index: 1;
}
#news > div {
  gap: 10px;
  max-height: 60vh;
  overflow: auto;
  background: var(--card);
  box-shadow: 0 4px 24px #0006;
  font-weight: 600;
}
#news .button {
  min-height: 44px;
}
.note {
  white-space: pre-line;
}
video {
  width: 100%;
  aspect-ratio: 16/9;
  border-radius: 12px;
  background: #1f2937;
}
.photos img {
  display: block;
  object-fit: cover;
  border-radius: 8px;
  background: var(--line);
}
.gauge {
  display: block;
  width: 100%;
  height: 22px;
  margin-bottom: 2px;
  overflow: visible;
}
.gauge line {
  stroke: var(--text);
  stroke-width: 4;
  stroke-linecap: round;
}
