/* The app's iframe loads these style sheets too, so every selector names a class of the preview page. */
.preview-page {
  --soft-text: #b4b9cc;
  --border: rgb(255 255 255 / 11%);
  --action: #4169e6;

  display: flex;
  flex: 1;
  justify-content: center;
  gap: 48px;
  height: 100%;
  padding: 0 32px;
  background: radial-gradient(70% 60% at 30% 0%, #151a36, transparent), #07090f;
  color: #fff;
  font:
    14px/20px Manrope_500Medium,
    sans-serif;
}

.preview-page :is(h1, h2, b, strong, button, .phone-status-bar) {
  font-family: Manrope_700Bold, sans-serif;
  font-weight: normal;
}

.preview-page button {
  min-height: 36px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: rgb(255 255 255 / 7%);
  color: inherit;
  font-size: 13px;
  cursor: pointer;
}

.preview-page button:hover {
  background: rgb(255 255 255 / 14%);
}

@media (width <= 760px) {
  .preview-page {
    display: block;
    padding: 0;
    overflow-y: auto;
    scrollbar-width: none;
  }
}
