<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-8" android:translateY="-8">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M26,23h15v15a15,15 0,1 1,-15 -15zM26,32.5a5.5,5.5 0,1 0,0 11a5.5,5.5 0,1 0,0 -11z" />
        <path
            android:pathData="M41,23l12,-12"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="3.5" />
    </group>
</vector>
