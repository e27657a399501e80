import { useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';

import { DevPanel } from './DevPanel';
import './panel.css';

function Workbench() {
  const [controls, setControls] = useState(null);
  const [isDark, setIsDark] = useState(false);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    const storeControls = event => setControls(event.detail);
    window.addEventListener('phonestart', storeControls);
    return () => window.removeEventListener('phonestart', storeControls);
  }, []);

  return (
    <main className="workbench">
      <div className={isDark ? 'phone dark' : 'phone'}>
        <div className="status-bar">9:41</div>
        <iframe
          key={launchCount}
          title="Chalkline"
          src={import.meta.env.BASE_URL}
        />
      </div>
      {controls && (
        <DevPanel
          controls={controls}
          isDark={isDark}
          onDarkChange={setIsDark}
          onRestart={() => setLaunchCount(launchCount + 1)}
        />
      )}
    </main>
  );
}

/** Shows the app in a phone-sized frame, beside the panel that operates the simulated phone. */
export function mountPanel() {
  createRoot(document.getElementById('root')).render(<Workbench />);
}
