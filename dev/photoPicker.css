.photo-picker {
  width: min(640px, 80vw);
  padding: 24px;
  border: 0;
  border-radius: 24px;
  color: #0f172a;
  font:
    16px Inter_500Medium,
    sans-serif;
}
.photo-picker::backdrop {
  background: rgba(15, 23, 42, 0.5);
}
.photo-picker h2 {
  margin: 0;
  font:
    24px Inter_600SemiBold,
    sans-serif;
}
.photo-picker button,
.photo-picker label {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.photo-picker .samples {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  gap: 16px;
  margin: 16px 0 24px;
}
.photo-picker img {
  width: 100%;
  aspect-ratio: 4 / 3;
  margin-bottom: 4px;
  border-radius: 12px;
  object-fit: cover;
}
.photo-picker .actions {
  display: flex;
  justify-content: flex-end;
  gap: 12px;
}
.photo-picker .actions > * {
  padding: 14px 20px;
  border-radius: 14px;
  background: #e7eefa;
  color: #1757c2;
}
.photo-picker .actions > label {
  background: #1757c2;
  color: white;
}
.photo-picker input {
  position: absolute;
  width: 1px;
  opacity: 0;
}
