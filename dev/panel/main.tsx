import {createRoot} from 'react-dom/client';
import {conditions} from '../conditions';
import {Panel} from './Panel';
import './panel.css';

// The app runs in a frame, and saves the device's conditions from there.
window.addEventListener('storage', () => conditions.persist.rehydrate());

const root = document.body.appendChild(document.createElement('main'));
createRoot(root).render(<Panel />);
