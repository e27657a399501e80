.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-height: 0;
  padding: 16px;
  background: #d9dce5;
  color: #111827;
  font: 14px/20px Inter-Regular;
}

.phone {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100% - 16px);
  overflow: hidden;
  border: 8px solid #111827;
  border-radius: 36px;
  background: #1646b8;
  /* A frame's prefers-color-scheme follows its embedder's color-scheme. */
  color-scheme: light;
}

.phone.dark {
  background: #14306f;
  color-scheme: dark;
}

.status-bar {
  padding: 12px 32px 4px;
  color: #ffffff;
  font-family: Inter-SemiBold;
}

.phone iframe {
  flex: 1;
  border: 0;
}

.dev-panel {
  width: 290px;
  max-height: 100%;
  overflow-y: auto;
  border-radius: 18px;
  background: #ffffff;
  overflow-wrap: anywhere;

  section {
    padding: 14px 16px;
  }

  section + section {
    border-top: 1px solid #e0e3eb;
  }

  h2 {
    margin: 0 0 6px;
    font: 15px/21px Inter-ExtraBold;
  }

  p {
    margin: 6px 0 0;
    color: #586174;
  }

  a {
    color: #1646b8;
  }

  label,
  .reminder {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 30px;
  }

  input {
    width: 18px;
    height: 18px;
    accent-color: #1646b8;
  }

  button {
    width: 100%;
    margin-top: 6px;
    padding: 8px 10px;
    border: 0;
    border-radius: 8px;
    background: #e7edfb;
    color: #1646b8;
    font: 13px/18px Inter-SemiBold;
    cursor: pointer;
  }

  .reminder {
    gap: 8px;
    text-align: left;
  }

  time {
    flex: none;
  }

  .actions {
    display: flex;
    gap: 8px;
  }
}
