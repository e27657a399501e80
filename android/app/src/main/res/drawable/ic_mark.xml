<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M26,23h15v15a15,15 0,1 1,-15 -15zM26,32.5a5.5,5.5 0,1 0,0 11a5.5,5.5 0,1 0,0 -11z" />
        <path
            android:pathData="M41,23l12,-12"
            android:strokeColor="@color/chalk"
            android:strokeLineCap="round"
            android:strokeWidth="3.5" />
    </group>
</vector>
