.time-picker {
  align-self: center;
  margin: 24px 0;
  padding: 16px 24px;
  border: 0;
  border-radius: 16px;
  background: rgb(120 128 124 / 14%);
  color: CanvasText;
  font: 34px Sora-Medium, sans-serif;
}

.time-picker::-webkit-calendar-picker-indicator {
  font-size: 22px;
  opacity: 0.55;
}
